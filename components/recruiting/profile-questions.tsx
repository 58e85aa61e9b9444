import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { backendUrl } from '@/api/client';
import { personName } from '@/contract/accounts/shapes';
import { experience, profileInput } from '@/contract/recruiting/shapes';
import { language } from '@/contract/shapes';
import { locate } from '@/device/location';
import { choosePortrait } from '@/device/portrait';
import { LANGUAGE_NAMES } from '@/locales/language-names';

import { Avatar } from '../avatar';
import { Button } from '../button';
import { RowsCard } from '../card';
import { CheckRow } from '../check-row';
import { ChoiceCard } from '../choice-card';
import { Stack } from '../layout';
import { TownField } from '../properties/town-field';
import { toast } from '../toast';
import { RADII, useKilometres } from './distances';
import { ListedSwitch } from './listed-switch';
import type { PhotoChange } from './use-save-profile';

export const profileAnswers = profileInput.extend({ name: personName });

interface QuestionProps {
  control: Control<z.infer<typeof profileAnswers>>;
}

export function HomeQuestion({ control }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'home' });
  const [locating, setLocating] = useState(false);

  async function locateHome(): Promise<void> {
    setLocating(true);
    const { position } = await locate({ withinMetres: Infinity });
    setLocating(false);
    if (position) field.onChange({ ...position, town: '' });
    else toast(t('recruiting.profile.notLocated'), { error: true });
  }

  return (
    <>
      <TownField
        label={t('recruiting.profile.town')}
        value={field.value ? field.value.town || t('recruiting.profile.located') : ''}
        error={field.value ? undefined : fieldState.error?.message}
        onChange={(town) => field.onChange(town && { lat: town.lat, lng: town.lng, town: town.name })}
      />
      <Button
        variant="outline"
        icon="locate-outline"
        label={t('properties.position.useMine')}
        loading={locating}
        onPress={locateHome}
      />
    </>
  );
}

export function RadiusQuestion({ control }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const kilometres = useKilometres();
  const { field } = useController({ control, name: 'radiusKm' });
  return (
    <Stack role="radiogroup">
      {RADII.map((km) => (
        <ChoiceCard
          key={km}
          title={t('recruiting.profile.upTo', { distance: kilometres(km) })}
          selected={field.value === km}
          onPress={() => field.onChange(km)}
        />
      ))}
    </Stack>
  );
}

export function LanguagesQuestion({ control }: QuestionProps): ReactElement {
  const { value: spoken, onChange } = useController({ control, name: 'languages' }).field;
  return (
    <RowsCard>
      {language.options.map((each) => (
        <CheckRow
          key={each}
          label={LANGUAGE_NAMES[each]}
          checked={spoken.includes(each)}
          onChange={(speaks) =>
            onChange(speaks ? [...spoken, each] : spoken.filter((other) => other !== each))
          }
        />
      ))}
    </RowsCard>
  );
}

export function ExperienceQuestion({ control }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'experience' });
  return (
    <Stack role="radiogroup">
      {experience.options.map((each) => (
        <ChoiceCard
          key={each}
          title={t(`recruiting.experience.${each}`)}
          selected={field.value === each}
          onPress={() => field.onChange(each)}
        />
      ))}
    </Stack>
  );
}

interface PhotoQuestionProps extends QuestionProps {
  name: string;
  savedPath: string | null | undefined;
  change: PhotoChange;
  onChange: (change: PhotoChange) => void;
}

export function PhotoQuestion({
  control,
  name,
  savedPath,
  change,
  onChange,
}: PhotoQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { field: listed } = useController({ control, name: 'listed' });
  const photoUrl = change === undefined ? savedPath && backendUrl(savedPath) : change?.uri;
  const choose = (): Promise<void> =>
    choosePortrait().then(
      (chosen) => chosen && onChange(chosen),
      () => toast(t('media.refusals.notPhoto'), { error: true }),
    );

  return (
    <>
      <Stack align="center">
        <Avatar name={name} photoUrl={photoUrl} size={128} />
        <Button
          compact
          variant="outline"
          icon="image-outline"
          label={t('recruiting.profile.choosePhoto')}
          onPress={choose}
        />
        {photoUrl ? (
          <Button variant="dangerLink" label={t('common.remove')} onPress={() => onChange(null)} />
        ) : null}
      </Stack>
      <ListedSwitch value={listed.value} onChange={listed.onChange} />
    </>
  );
}
