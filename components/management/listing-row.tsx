import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/contract/management/shapes';
import { dotted } from '@/locales/common-words';

import { Button } from '../button';
import { RowsCard } from '../card';
import { CheckRow } from '../check-row';
import { Icon, type IconName } from '../icon';
import { Row } from '../layout';
import { ListRow } from '../list-row';
import { Text } from '../text';
import type { Tone } from '../theme';
import type { ListingChoices } from './use-listing-choices';

type Link = NonNullable<Listing['link']>;

function stateOf(
  t: TFunction,
  { archived, lastError, stays }: Link,
): { icon: IconName; tone: Tone; words: string } {
  if (archived) return { icon: 'archive-outline', tone: 'neutral', words: t('management.listings.archived') };
  if (lastError) return { icon: 'alert', tone: 'red', words: t('management.notSyncing') };
  if (stays === null)
    return { icon: 'sync-outline', tone: 'primary', words: t('management.listings.fetching') };
  return { icon: 'checkmark', tone: 'green', words: t('calendars.counts.stays', { count: stays }) };
}

/** It leads to the property's Calendars tab, which has the listing's error and removes its link. */
export function LinkedListing({ name, link }: { name: string; link: Link }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { words, ...look } = stateOf(t, link);
  const { propertyId, propertyName } = link;
  return (
    <RowsCard>
      <ListRow
        {...look}
        title={name}
        subtitle={dotted(propertyName !== name && propertyName, words)}
        onPress={() => navigation.navigate('Property', { propertyId, screen: 'PropertyCalendars' })}
      />
    </RowsCard>
  );
}

interface UnlinkedListingProps {
  listing: Listing;
  choices: ListingChoices;
  onChangeTarget: () => void;
}

export function UnlinkedListing({ listing, choices, onChangeTarget }: UnlinkedListingProps): ReactElement {
  const { t } = useTranslation();
  const target = choices.targetOf(listing);
  const tone = target ? 'green' : 'secondary';
  return (
    <RowsCard>
      <CheckRow
        label={listing.name}
        hint={listing.address}
        checked={choices.isChosen(listing)}
        onChange={(checked) => choices.choose([listing], checked)}
      />
      <Row>
        <Icon name={target ? 'link-outline' : 'add-circle-outline'} size={18} tone={tone} />
        <Text variant="caption" tone={tone} grow>
          {target
            ? t('management.listings.linksTo', { property: target.name })
            : t('management.listings.newProperty')}
        </Text>
        <Button
          variant="link"
          compact
          label={t('management.listings.change')}
          aria-label={t('management.listings.changeFor', { listing: listing.name })}
          onPress={onChangeTarget}
        />
      </Row>
    </RowsCard>
  );
}
