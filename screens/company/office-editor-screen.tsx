import { useCompany } from '@/domains/company/useCompany';
import type { ScreenProps } from '@/navigation/routes';
import { NamedLocationEditor } from '@/screens/location/named-location-editor';

export function OfficeEditorScreen({ route }: ScreenProps<'OfficeEditor'>) {
  const office = useCompany().data?.offices.find(({ id }) => id === route.params?.officeId);
  return <NamedLocationEditor savesWith="saveOffice" saved={office} />;
}
