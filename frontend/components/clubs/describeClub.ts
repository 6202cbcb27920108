import type { Club } from '@bowls/domain/clubs';
import { capitalised } from '@bowls/domain/common';

/** "Club · Ipswich": enough to tell namesakes apart. */
export const describeClub = ({ type, town }: Club) => [capitalised(type), town].filter(Boolean).join(' · ');

export const affiliatesTitle = ({ type }: Club) => (type === 'club' ? 'Association' : 'Member clubs');
