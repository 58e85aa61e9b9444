import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Language, language as languages } from '@/contract/shapes';
import { LANGUAGE_NAMES } from '@/locales/language-names';
import { useLanguage } from '@/utils/use-format';

import { CheckRow } from '../check-row';
import { Sheet } from '../sheet';

interface LanguageSheetProps {
  visible: boolean;
  onChoose: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet({ visible, onChoose, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const current = useLanguage();

  function choose(language: Language): void {
    onClose();
    onChoose(language);
  }

  return (
    <Sheet visible={visible} title={t('settings.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {languages.options.map((language) => (
          <CheckRow
            key={language}
            kind="radio"
            label={LANGUAGE_NAMES[language]}
            checked={language === current}
            onChange={() => choose(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}
