import { lazyPage } from '@/components/shell/lazyPage';

const History = lazyPage(async () => (await import('@/components/items/HistoryPage')).HistoryPage);

export default function CompetitionHistory() {
  return <History kind="competition" />;
}
