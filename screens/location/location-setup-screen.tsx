import { useState } from 'react';

import { LocationPromises } from '@/components/location/location-promises';
import { RadiusDrawing } from '@/components/location/radius-drawing';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Screen } from '@/components/ui/screen';
import type { Position } from '@/core/geo/position';
import { useCompany } from '@/domains/company/useCompany';
import { useLocate } from '@/domains/location/useLocate';
import type { ScreenProps } from '@/navigation/routes';
import { SetupBar } from '@/screens/session/setup-bar';

import { FirstFix } from './first-fix';
import { OfficeRows } from './office-rows';

export function LocationSetupScreen({ navigation }: ScreenProps<'LocationSetup'>) {
  const offices = useCompany().data?.offices ?? [];
  const [firstFix, setFirstFix] = useState<Position>();
  const locate = useLocate({
    onFound: setFirstFix,
    onMiss({ problem, near }) {
      if (navigation.isFocused()) navigation.navigate('LocationPicker', { problem, start: near });
    },
  });

  if (firstFix) return <FirstFix position={firstFix} />;

  const footer = (
    <>
      <Button
        label="Use my location"
        icon="navigate"
        pending={locate.isPending}
        onPress={locate.run}
      />
      <Button
        label="Pick a location on the map"
        variant="plain"
        compact
        onPress={() => navigation.navigate('LocationPicker')}
      />
    </>
  );

  return (
    <Screen edges={['top', 'bottom']} footer={footer}>
      <SetupBar step={2} />
      <Heading
        eyebrow="Your location"
        title="Where do you work?"
        message="Your location is used only to match you with people inside your radius."
      />
      {offices.length > 0 ? <OfficeRows offices={offices} /> : <RadiusDrawing />}
      <LocationPromises />
    </Screen>
  );
}
