import { from } from 'rxjs';
import { useDiary } from './diary-context';
import { createQuery } from './query';
import { useLive } from './use-live';

/** `undefined` while loading, and for a photo that is missing. */
export function usePhotoUri(path: string | undefined): string | undefined {
  const { photos } = useDiary();
  const locate = async () => (path ? photos.uri(path) : undefined);
  return useLive(path ? createQuery(path, locate, () => from(locate())) : undefined);
}
