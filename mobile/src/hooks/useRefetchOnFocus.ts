import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Resource } from '../offline/queries';

/** For data that no socket message keeps fresh: refetches it when its screen returns to view. */
export function useRefetchOnFocus<Data>(resource: Resource<Data>): Resource<Data> {
  const navigation = useNavigation();
  const { refetch } = resource;
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  return resource;
}
