import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddCalendar } from '@/api/calendars';
import { useProperty } from '@/api/properties';
import { Button } from '@/components/button';
import { LinkField } from '@/components/calendars/link-field';
import { LinkSteps, type Platform, PLATFORMS } from '@/components/calendars/link-steps';
import { findingsOf } from '@/components/calendars/looks';
import { RowsCard } from '@/components/card';
import { Chip, ChipRow } from '@/components/chip';
import { useDiscardGuard } from '@/components/discard-guard';
import { EmptyState } from '@/components/empty-state';
import { useZodForm } from '@/components/fields/use-zod-form';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SubmitButton } from '@/components/submit-button';
import { Text } from '@/components/text';
import { calendarLinkForm } from '@/contract/calendars/link';

import type { ScreenProps } from '../navigation/routes';

export function AddCalendarScreen({ route, navigation }: ScreenProps<'AddCalendar'>): ReactNode {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const property = useProperty(propertyId).data;
  const [chosen, choose] = useState<Platform>('airbnb');
  const form = useZodForm(calendarLinkForm, { link: '' });
  const add = useAddCalendar({ onSuccess: () => form.reset() });
  const submit = form.handleSubmit((body) => add.mutate({ params: { propertyId }, body }));
  useDiscardGuard(form.formState.isDirty);
  const frame = { title: t('calendars.add'), subtitle: property?.name, layout: 'form' } as const;

  if (add.data) {
    const finish = (): void => navigation.popTo('Property', { propertyId, screen: 'PropertyCalendars' });
    const footer = (
      <>
        <Button label={t('common.done')} onPress={finish} />
        <Button variant="link" label={t('calendars.link.another')} onPress={add.reset} />
      </>
    );
    return (
      <Screen {...frame} footer={footer}>
        <EmptyState
          picture="done"
          title={t('calendars.link.connected', add.data.calendar)}
          message={t('calendars.link.fromNowOn')}
        >
          <Text variant="strong" tone="green" center role="status">
            {findingsOf(t, add.data)}
          </Text>
        </EmptyState>
      </Screen>
    );
  }

  const footer = <SubmitButton label={t('calendars.link.submit')} saving={add} onPress={submit} />;
  return (
    <Screen {...frame} footer={footer}>
      <Text variant="cardTitle">{t('calendars.link.where')}</Text>
      <ChipRow wrap>
        {[...PLATFORMS, { platform: 'other', name: t('calendars.link.other') } as const].map(
          ({ platform, name }) => (
            <Chip
              key={platform}
              role="radio"
              label={name}
              selected={platform === chosen}
              onPress={() => choose(platform)}
            />
          ),
        )}
      </ChipRow>
      <LinkSteps platform={chosen} />
      <LinkField form={form} onSubmit={submit} onChangeText={add.reset} />
      <RowsCard>
        <ListRow
          icon="extension-puzzle-outline"
          tone="primary"
          title={t('calendars.link.software')}
          subtitle={t('calendars.link.softwareHint')}
          onPress={() => navigation.navigate('Connections', { propertyId })}
        />
      </RowsCard>
    </Screen>
  );
}
