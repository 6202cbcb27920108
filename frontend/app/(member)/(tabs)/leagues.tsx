import { HomeTab } from '@/components/shell/HomeTab';

export default function Tab() {
  return (
    <HomeTab tab="leagues" whenEmpty="Leagues will appear here.">
      {() => null}
    </HomeTab>
  );
}
