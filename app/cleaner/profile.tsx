import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCleanerProfile } from '@/api/recruiting';
import { Button } from '@/components/button';
import { useDiscardGuard } from '@/components/discard-guard';
import { OwnNameField } from '@/components/fields/own-name-field';
import { useZodForm } from '@/components/fields/use-zod-form';
import { QueryState } from '@/components/query-state';
import { USUAL_RADIUS_KM } from '@/components/recruiting/distances';
import {
  ExperienceQuestion,
  HomeQuestion,
  LanguagesQuestion,
  PhotoQuestion,
  profileAnswers,
  RadiusQuestion,
} from '@/components/recruiting/profile-questions';
import { type PhotoChange, useSaveProfile } from '@/components/recruiting/use-save-profile';
import { Screen } from '@/components/screen';
import { SubmitButton } from '@/components/submit-button';
import { toast } from '@/components/toast';
import { Wizard } from '@/components/wizard';
import type { CleanerProfile } from '@/contract/recruiting/shapes';
import { useUser } from '@/store/session';

const QUESTIONS = ['name', 'home', 'radiusKm', 'languages', 'experience', 'photo'] as const;

const USUAL_ANSWERS = { radiusKm: USUAL_RADIUS_KM, experience: null, listed: true };

export function CleanerProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCleanerProfile();
  if (query.data) return <ProfileWizard saved={query.data.profile} />;
  return (
    <Screen title={t('shell.titles.cleanerProfile')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function ProfileWizard({ saved }: { saved: CleanerProfile | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const form = useZodForm(profileAnswers, {
    ...USUAL_ANSWERS,
    name: user.name ?? '',
    languages: [user.language],
    ...saved,
  });
  const { control } = form;
  const [photo, setPhoto] = useState<PhotoChange>();
  const [step, setStep] = useState(0);
  const release = useDiscardGuard(form.formState.isDirty || photo !== undefined);
  const save = useSaveProfile();
  const topic = QUESTIONS[step] ?? 'name';

  function leave(): void {
    release();
    navigation.goBack();
  }

  const finish = form.handleSubmit(({ name, ...profile }) => {
    const onSuccess = (): void => {
      toast(t('common.saved'));
      leave();
    };
    save.mutate({ name, profile, photo }, { onSuccess });
  });

  async function next(): Promise<void> {
    if (topic === 'photo') await finish();
    else if (await form.trigger(topic)) setStep(step + 1);
  }

  async function skip(): Promise<void> {
    if (await form.trigger('name')) save.mutate({ name: form.getValues('name') }, { onSuccess: leave });
  }

  return (
    <Wizard
      title={t('shell.titles.cleanerProfile')}
      step={step}
      stepCount={QUESTIONS.length}
      onStepChange={setStep}
      question={t(`recruiting.profile.questions.${topic}`)}
      hint={t(`recruiting.profile.hints.${topic}`)}
      footer={
        <>
          <SubmitButton
            label={t(topic === 'photo' ? 'recruiting.profile.save' : 'common.next')}
            saving={save}
            onPress={next}
          />
          {!saved && (topic === 'name' || topic === 'home') && (
            <Button variant="link" label={t('recruiting.profile.skip')} onPress={skip} />
          )}
        </>
      }
    >
      {topic === 'name' && <OwnNameField control={control} name="name" onSubmitEditing={next} />}
      {topic === 'home' && <HomeQuestion control={control} />}
      {topic === 'radiusKm' && <RadiusQuestion control={control} />}
      {topic === 'languages' && <LanguagesQuestion control={control} />}
      {topic === 'experience' && <ExperienceQuestion control={control} />}
      {topic === 'photo' && (
        <PhotoQuestion
          control={control}
          name={form.getValues('name')}
          savedPath={saved?.photoPath}
          change={photo}
          onChange={setPhoto}
        />
      )}
    </Wizard>
  );
}
