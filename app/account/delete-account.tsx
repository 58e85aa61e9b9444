import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useHandovers } from '@/api/teams';
import { Button } from '@/components/button';
import { CheckRow } from '@/components/check-row';
import { confirm } from '@/components/confirm';
import { ErrorNote } from '@/components/error-note';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import { discardQueue } from '@/store/job-queue/queue';
import { endSession } from '@/store/session';
import { useFormat } from '@/utils/use-format';

type Owned = CallResponse<typeof calls.listHandovers>['organisations'][number];

/** The membership that takes an organisation over. Null closes it, and undefined is no answer yet. */
type Successor = string | null | undefined;

const EFFECTS = [
  { name: 'profile', icon: 'person-remove-outline', tone: 'red' },
  { name: 'jobs', icon: 'calendar-outline', tone: 'amber' },
  { name: 'reports', icon: 'document-text-outline', tone: 'neutral' },
] as const;

interface HandoverProps {
  organisation: Owned;
  chosen: Successor;
  onChoose: (successor: Successor) => void;
}

function Handover({ organisation, chosen, onChoose }: HandoverProps): ReactElement {
  const { t } = useTranslation();
  const question = t('offboarding.handover.question', { name: organisation.name });
  return (
    <Section title={question}>
      <Text variant="small" tone="muted">
        {t('offboarding.handover.why')}
      </Text>
      <Stack gap="none" role="radiogroup" aria-label={question}>
        {organisation.successors.map(({ id, name, role }) => (
          <CheckRow
            key={id}
            kind="radio"
            label={t('offboarding.handover.to', { name })}
            hint={t(`teams.roles.${role}`)}
            checked={chosen === id}
            onChange={() => onChoose(id)}
          />
        ))}
        <CheckRow
          kind="radio"
          label={t('offboarding.close.action')}
          hint={t('offboarding.close.message')}
          checked={chosen === null}
          onChange={() => onChoose(null)}
        />
      </Stack>
    </Section>
  );
}

function Deletion({ organisations }: { organisations: Owned[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [successors, setSuccessors] = useState<Record<string, Successor>>({});
  // One that has nobody to take it over is closed without a question of its own.
  const withMembers = organisations.filter((organisation) => organisation.successors.length > 0);
  const deletion = useDeleteAccount({
    async onSuccess() {
      await discardQueue();
      await endSession();
      toast(t('offboarding.account.done'));
    },
  });

  async function askToDelete(): Promise<void> {
    const undecided = withMembers.find(({ id }) => successors[id] === undefined);
    if (undecided)
      return toast(t('offboarding.refusals.undecided', { name: undecided.name }), { error: true });

    const closing = organisations.filter(({ id }) => !successors[id]).map(({ name }) => name);
    const agreed = await confirm({
      title: t('offboarding.account.question'),
      message:
        closing.length > 0
          ? t('offboarding.account.closesToo', { names: format.list(closing) })
          : t('offboarding.account.final'),
      confirmLabel: t('offboarding.account.confirm'),
      danger: true,
    });
    const handovers = organisations.map(({ id }) => ({
      organisationId: id,
      successorId: successors[id] ?? null,
    }));
    if (agreed) deletion.mutate({ body: { handovers } });
  }

  const footer = (
    <>
      <ErrorNote error={deletion.error} />
      <Button
        variant="danger"
        label={t('offboarding.account.action')}
        loading={deletion.isPending}
        onPress={askToDelete}
      />
    </>
  );
  return (
    <Page layout="sections" footer={footer}>
      <Section>
        <Stack gap="none">
          {EFFECTS.map(({ name, ...look }) => (
            <ListRow
              key={name}
              {...look}
              title={t(`offboarding.account.${name}.title`)}
              subtitle={t(`offboarding.account.${name}.detail`)}
            />
          ))}
        </Stack>
      </Section>
      {withMembers.map((organisation) => (
        <Handover
          key={organisation.id}
          organisation={organisation}
          chosen={successors[organisation.id]}
          onChoose={(successor) => setSuccessors({ ...successors, [organisation.id]: successor })}
        />
      ))}
    </Page>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen layout="fill" title={t('shell.titles.deleteAccount')}>
      <QueryState query={useHandovers()}>{(handovers) => <Deletion {...handovers} />}</QueryState>
    </Screen>
  );
}
