import { HomeTab } from '@/components/shell/HomeTab';

export default function Tab() {
  return (
    <HomeTab tab="live" whenEmpty="Live will appear here.">
      {() => null}
    </HomeTab>
  );
}
