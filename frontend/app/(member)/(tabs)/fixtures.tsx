import { HomeTab } from '@/components/shell/HomeTab';

export default function Tab() {
  return (
    <HomeTab tab="fixtures" whenEmpty="Fixtures will appear here.">
      {() => null}
    </HomeTab>
  );
}
