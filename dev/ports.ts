import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

export async function isAnswering(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  const answered = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return answered;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
