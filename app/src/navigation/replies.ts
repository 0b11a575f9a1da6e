import { useEffect } from 'react';

export type ReplyParams = { replyTo?: string };

/** Route params must stay plain text, so a screen that answers its opener finds it here. */
export function createReplies<Answer>() {
  const waiting = new Map<string | undefined, (answer: Answer | undefined) => void>();
  let asked = 0;

  function send(replyTo: string | undefined, answer?: Answer) {
    waiting.get(replyTo)?.(answer);
    waiting.delete(replyTo);
  }

  /** Resolves with the answer of the screen that `open` shows, or with nothing if it closes without one. */
  const ask = (open: (replyTo: string) => void) =>
    new Promise<Answer | undefined>((resolve) => {
      const replyTo = String(++asked);
      waiting.set(replyTo, resolve);
      open(replyTo);
    });

  return { ask, send };
}

export function useReply<Answer>(
  replies: ReturnType<typeof createReplies<Answer>>,
  replyTo: string | undefined,
) {
  useEffect(() => () => replies.send(replyTo), [replies, replyTo]);
  return (answer: Answer) => replies.send(replyTo, answer);
}
