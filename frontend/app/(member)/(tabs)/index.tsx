import { HomeTab } from '@/components/shell/HomeTab';

export default function Tab() {
  return (
    <HomeTab tab="index" whenEmpty="Competitions will appear here.">
      {() => null}
    </HomeTab>
  );
}
