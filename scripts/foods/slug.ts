import { normalizeName } from '@tracker/core/text/normalize';

export const slugOf = (name: string) => normalizeName(name.replaceAll("'", '')).replaceAll(' ', '-');
