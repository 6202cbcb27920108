import { lazyPage } from '@/components/shell/lazyPage';

const HistoryPage = lazyPage(async () => (await import('@/components/items/HistoryPage')).HistoryPage);

export default function History() {
  return <HistoryPage kind="fixtureList" />;
}
