import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveProperty, useProperty, useRestoreProperty } from '@/api/properties';
import type { Property } from '@/contract/properties/shapes';

import { ActionMenu, type MenuAction } from '../action-menu';
import { confirm } from '../confirm';
import { QueryState } from '../query-state';
import { Screen } from '../screen';
import { Strip } from '../strip';
import { toast } from '../toast';
import { DuplicateSheet } from './duplicate-sheet';

function PropertyMenu({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [duplicating, setDuplicating] = useState(false);
  const { name } = property;
  const params = { propertyId: property.id };
  const archive = useArchiveProperty();
  const restore = useRestoreProperty({ onSuccess: () => toast(t('properties.archive.restored', { name })) });

  async function askToArchive(): Promise<void> {
    const agreed = await confirm({
      title: t('properties.archive.question', { name }),
      message: t('properties.archive.message'),
      confirmLabel: t('properties.archive.action'),
      danger: true,
    });
    if (agreed) archive.mutate({ params });
  }

  const edit: MenuAction = {
    label: t('properties.edit.title'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditProperty', params),
  };
  const forOwners: MenuAction[] = [
    {
      label: t('properties.address.title'),
      hint: property.positionExact ? undefined : t('properties.position.approximate.title'),
      icon: 'location-outline',
      onPress: () => navigation.navigate('PropertyAddress', params),
    },
    { label: t('properties.duplicate.action'), icon: 'copy-outline', onPress: () => setDuplicating(true) },
    property.archived
      ? {
          label: t('properties.archive.restore'),
          icon: 'arrow-undo-outline',
          onPress: () => restore.mutate({ params }),
        }
      : {
          label: t('properties.archive.action'),
          icon: 'archive-outline',
          danger: true,
          onPress: askToArchive,
        },
  ];

  return (
    <>
      <ActionMenu
        title={name}
        label={t('properties.menu')}
        actions={property.role === 'owner' ? [edit, ...forOwners] : [edit]}
      />
      {duplicating && <DuplicateSheet property={property} onClose={() => setDuplicating(false)} />}
    </>
  );
}

interface PropertyFrameProps {
  propertyId: string;
  children: (property: Property) => ReactNode;
}

/** The header and the menu that all of a property's tabs share. */
export function PropertyFrame({ propertyId, children }: PropertyFrameProps): ReactElement {
  const { t } = useTranslation();
  const query = useProperty(propertyId);
  const property = query.data;
  return (
    <Screen
      layout="fill"
      title={property?.name ?? t('shell.titles.property')}
      subtitle={property?.clientName}
      action={property && <PropertyMenu property={property} />}
      strip={
        property?.archived && (
          <Strip tone="neutral" icon="archive-outline" label={t('properties.archive.strip')} />
        )
      }
    >
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
