import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { inSameArea, metresBetween } from '@/contract/places/distance';
import type { Address } from '@/contract/properties/shapes';
import type { Position } from '@/contract/shapes';
import { locate } from '@/device/location';
import { useFormat } from '@/utils/use-format';

import { Button } from '../button';
import { Callout } from '../callout';
import { confirm } from '../confirm';
import { Columns, Stack } from '../layout';
import { toast } from '../toast';
import { CoordinatesSheet } from './coordinates-sheet';

interface PositionChoiceProps {
  address: Address;
  onPin: (position: Position) => void;
}

/** Says whether the position is exact, and offers the ways to make it so. */
export function PositionChoice({ address, onPin }: PositionChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [doing, setDoing] = useState<'locating' | 'pasting'>();
  const state = address.positionExact ? 'exact' : 'approximate';

  /** A position far from the town is usually the host's own home, or two numbers the wrong way round. */
  async function pin(position: Position): Promise<void> {
    const meant =
      inSameArea(address, position) ||
      (await confirm({
        title: t('properties.position.farAway', {
          distance: format.distance(metresBetween(address, position)),
          town: address.town,
        }),
        message: t('properties.position.farAwayMessage'),
        confirmLabel: t('properties.position.use'),
      }));
    if (!meant) return;
    onPin(position);
    setDoing(undefined);
  }

  async function pinHere(): Promise<void> {
    setDoing('locating');
    const { position, problem } = await locate();
    setDoing(undefined);
    if (position) await pin(position);
    else toast(t(`properties.position.${problem}`), { error: true });
  }

  return (
    <Stack gap="sm">
      <Callout
        role="status"
        tone={address.positionExact ? 'green' : 'amber'}
        icon={address.positionExact ? 'checkmark-circle' : 'pin-outline'}
        title={t(`properties.position.${state}.title`)}
      >
        {t(`properties.position.${state}.message`)}
      </Callout>
      <Columns>
        <Button
          compact
          variant="outline"
          label={t('properties.position.useMine')}
          loading={doing === 'locating'}
          onPress={pinHere}
          style={styles.even}
        />
        <Button
          compact
          variant="outline"
          label={t('properties.position.paste')}
          onPress={() => setDoing('pasting')}
          style={styles.even}
        />
      </Columns>
      {doing === 'pasting' && <CoordinatesSheet onRead={pin} onClose={() => setDoing(undefined)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ even: { flexGrow: 1 } });
