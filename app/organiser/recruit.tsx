import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProperty } from '@/api/properties';
import { useNearbyPages, useRecruitRequest } from '@/api/recruiting';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { List } from '@/components/list';
import { QueryState } from '@/components/query-state';
import { CleanerCard } from '@/components/recruiting/cleaner-card';
import { RADII, useKilometres, USUAL_RADIUS_KM } from '@/components/recruiting/distances';
import { NearbyMap } from '@/components/recruiting/nearby-map';
import { RequestSection } from '@/components/recruiting/request-section';
import { RequestSheet } from '@/components/recruiting/request-sheet';
import { Screen } from '@/components/screen';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { MAX_RADIUS_KM } from '@/contract/recruiting/shapes';

import type { ScreenProps } from '../navigation/routes';

export function RecruitScreen({ route }: ScreenProps<'Recruit'>): ReactElement {
  const { t } = useTranslation();
  const kilometres = useKilometres();
  const { propertyId } = route.params;
  const property = useProperty(propertyId).data;
  const latest = useRecruitRequest({ params: { propertyId } });
  const request = latest.data?.request;
  const [radiusKm = request?.radiusKm ?? USUAL_RADIUS_KM, setRadiusKm] = useState<number>();
  const nearby = useNearbyPages(
    { params: { propertyId }, query: { radiusKm } },
    { enabled: latest.isFetched },
  );
  const [writing, setWriting] = useState(false);

  const widen = {
    label: t('recruiting.search.widen', { distance: kilometres(MAX_RADIUS_KM) }),
    onPress: () => setRadiusKm(MAX_RADIUS_KM),
  };

  return (
    <Screen
      title={t('shell.titles.recruit')}
      subtitle={property?.name}
      layout="fill"
      header={
        <SegmentedSwitch
          label={t('recruiting.search.radius')}
          options={RADII.map((km) => ({ value: km, label: kilometres(km) }))}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      }
      footer={
        latest.data &&
        request?.status !== 'open' && (
          <Button
            icon="megaphone-outline"
            label={t('recruiting.request.send')}
            onPress={() => setWriting(true)}
          />
        )
      }
    >
      <QueryState query={nearby}>
        {(pages) => {
          const cleaners = pages.flatMap((page) => page.cleaners);
          return (
            <List
              header={
                <>
                  {request && <RequestSection request={request} />}
                  {property && cleaners.length > 0 && (
                    <NearbyMap centre={property} radiusKm={radiusKm} cleaners={cleaners} />
                  )}
                </>
              }
              items={cleaners}
              keyOf={({ id }) => id}
              sectionOf={() => t('recruiting.search.found', { count: pages[0]?.total })}
              renderItem={(cleaner) => <CleanerCard cleaner={cleaner} />}
              empty={
                <EmptyState
                  picture="map"
                  title={t('recruiting.search.empty')}
                  message={t('recruiting.search.emptyHint')}
                >
                  {radiusKm < MAX_RADIUS_KM && <Button variant="tinted" {...widen} />}
                </EmptyState>
              }
              paging={nearby}
              onRefresh={() => Promise.all([nearby.refetch(), latest.refetch()])}
            />
          );
        }}
      </QueryState>
      {writing && (
        <RequestSheet propertyId={propertyId} radiusKm={radiusKm} onClose={() => setWriting(false)} />
      )}
    </Screen>
  );
}
