import { once } from 'node:events';
import { connect } from 'node:net';
import type { Listener } from './services';

export async function isListening({ host, port }: Listener): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
