import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { call } from '@/services/firebase/requests';

export function useOverviewExport() {
  const { firebase, shareCsv } = useServices();
  return useAction(async () => {
    const { csv } = await call(firebase, 'exportOverview', {});
    await shareCsv('noonish-overview.csv', csv);
  });
}
