import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';

/** The loopback and LAN addresses of this machine. */
export function listIpv4Addresses(): NetworkInterfaceInfo[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === 'IPv4');
}

export function getLanAddress(): string {
  const lanInterface = listIpv4Addresses().find(({ internal }) => !internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}
