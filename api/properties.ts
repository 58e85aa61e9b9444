import type { UseQueryResult } from '@tanstack/react-query';

import * as calls from '@/contract/calls';
import type { Property } from '@/contract/properties/shapes';

import { readHook, writeHook } from './query';

const usePropertyRead = readHook(calls.getProperty, { offline: true });

export function useProperty(propertyId: string | undefined): UseQueryResult<Property> {
  return usePropertyRead(propertyId ? { params: { propertyId } } : undefined);
}

export const usePropertyNames = readHook(calls.listPropertyNames);
export const useAddProperty = writeHook(calls.addProperty, { inline: true });
export const useSetPropertyCleaners = writeHook(calls.setPropertyCleaners);
