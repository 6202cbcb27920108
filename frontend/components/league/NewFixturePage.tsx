import { FixtureEditor } from './FixtureEditor';
import { LeagueGate } from './LeagueGate';

export const NewFixturePage = () => <LeagueGate page={FixtureEditor} adminOnly />;
