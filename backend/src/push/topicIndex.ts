const NOBODY: ReadonlySet<never> = new Set();

/** Who is on each topic, so that a signal visits only the members that it concerns. */
export class TopicIndex<Member> {
  private readonly members = new Map<string, Set<Member>>();
  private readonly topics = new Map<Member, string[]>();

  on(topic: string): ReadonlySet<Member> {
    return this.members.get(topic) ?? NOBODY;
  }

  /** Replaces the member's topics; with none, the member is forgotten. */
  set(member: Member, topics: string[]) {
    for (const topic of this.topics.get(member) ?? []) {
      const members = this.members.get(topic);
      if (members?.delete(member) && members.size === 0) this.members.delete(topic);
    }
    for (const topic of topics)
      this.members.set(topic, (this.members.get(topic) ?? new Set<Member>()).add(member));
    if (topics.length > 0) this.topics.set(member, topics);
    else this.topics.delete(member);
  }
}
