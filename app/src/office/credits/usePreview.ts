import { useState } from 'react';
import type { Call } from '../../services/http';
import { useSender } from '../store';

/** The latest preview that succeeded, with its request. It stays on show while the next is fetched. */
export function usePreview<Request extends object, Reply>(call: (request: object) => Call<Reply>) {
  const sender = useSender<Reply>({ writes: false });
  const [shown, setShown] = useState<{ request: Request; reply: Reply }>();

  async function show(request: Request) {
    const result = await sender.send(call({ ...request, dryRun: true }));
    if (result.data) setShown({ request, reply: result.data });
    return result;
  }
  return { sender, shown, show, close: () => setShown(undefined) };
}

export type Previewing<Request extends object, Reply> = ReturnType<typeof usePreview<Request, Reply>>;
