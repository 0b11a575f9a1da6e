import { Loading } from './empty-state';
import { Stack } from './layout';
import { useColors } from './theme';

export function Splash() {
  return (
    <Stack grow justify="center" style={{ backgroundColor: useColors().ground }}>
      <Loading />
    </Stack>
  );
}
