import { log, messageOf } from '../../log.ts';
import { OCR_FILES } from './files.ts';
import { hasOcrModels, openTextReader, type TextReader } from './text-reader.ts';

/** Opens the models when first asked. They may still be downloading, so their absence is checked each time. */
export function optionalTextReader(folder: string, threads: number) {
  let opened: Promise<TextReader | undefined> | undefined;
  let lastComplaint: string | undefined;

  function complain(cause: string) {
    if (cause !== lastComplaint) log(`Nutrition labels are not read: ${cause}`);
    lastComplaint = cause;
    return undefined;
  }

  return async () => {
    if (!opened && !hasOcrModels(folder))
      return complain(`${folder} does not hold ${OCR_FILES.map(({ saveAs }) => saveAs).join(', ')}.`);
    return (opened ??= openTextReader(folder, threads).catch((error) =>
      complain(`the models in ${folder} cannot be loaded. ${messageOf(error)}`),
    ));
  };
}
