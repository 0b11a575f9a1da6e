import { MAX_HINT_LENGTH } from '@tracker/core/recognition/contract';
import { useState } from 'react';
import { useMessages } from '../../i18n/locale';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { TextField } from '../../ui/text-field';

export function HintForm({ autoFocus, onSend }: { autoFocus?: boolean; onSend: (hint: string) => void }) {
  const t = useMessages().photo.review;
  const [text, setText] = useState('');
  const hint = text.trim();
  const send = () => hint && onSend(hint);
  return (
    <Stack gap="sm">
      <TextField
        label={t.hint}
        placeholder={t.hintExample}
        value={text}
        onChangeText={setText}
        maxLength={MAX_HINT_LENGTH}
        autoFocus={autoFocus}
        returnKeyType="search"
        onSubmitEditing={send}
      />
      <Button variant="secondary" label={t.lookAgain} disabled={!hint} onPress={send} />
    </Stack>
  );
}
