import type { RecognitionService } from '@tracker/core/recognition/contract';
import { OATMEAL_REPLY } from '@tracker/core/recognition/testing/replies';

/** Gives the same reply to every photo. For tests and development only. */
export const createFixedRecognitionService = (reply = OATMEAL_REPLY): RecognitionService => ({
  recognize: () => Promise.resolve(reply),
});
