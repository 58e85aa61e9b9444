import type { UseQueryResult } from '@tanstack/react-query';

import * as portfolio from '@/contract/portfolio/calls';
import * as calls from '@/contract/properties/calls';
import type { Property } from '@/contract/properties/shapes';

import { queryClient } from './cache';
import { keyOf, pagedHook, readHook, writeHook } from './query';

const usePropertyRead = readHook(calls.getProperty, { offline: true });

export function useProperty(propertyId: string | undefined): UseQueryResult<Property> {
  return usePropertyRead(propertyId ? { params: { propertyId } } : undefined);
}

/** A write answers with the property, so the screen that follows need not wait for another read. */
const showReply = {
  onSuccess: (property: Property) =>
    queryClient.setQueryData(keyOf(calls.getProperty, { params: { propertyId: property.id } }), property),
};

export const usePropertyNames = readHook(calls.listPropertyNames);
export const useProperties = pagedHook(calls.listProperties, {
  items: (page) => page.properties,
  next: (page) => (page.next ? { cursor: page.next } : null),
});
export const useAddProperty = writeHook(portfolio.addProperty, { ...showReply, inline: true });
export const useEditProperty = writeHook(portfolio.editProperty, { ...showReply, inline: true });
export const useDuplicateProperty = writeHook(portfolio.duplicateProperty, { ...showReply, inline: true });
export const useArchiveProperty = writeHook(portfolio.archiveProperty);
export const useRestoreProperty = writeHook(portfolio.restoreProperty);
export const useSetPropertyCleaners = writeHook(portfolio.setPropertyCleaners, showReply);
