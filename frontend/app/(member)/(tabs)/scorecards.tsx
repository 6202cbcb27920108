import { HomeTab } from '@/components/shell/HomeTab';

export default function Tab() {
  return (
    <HomeTab tab="scorecards" whenEmpty="Scorecards will appear here.">
      {() => null}
    </HomeTab>
  );
}
