import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { fetchEmailCodes, fetchSmsCodes, type SentCode } from '@dev/emulators/sentCodes';
import type { DevPorts } from '@dev/ports';

const POLL_INTERVAL_MS = 2000;

interface LatestCodeProps {
  title: string;
  ports: DevPorts;
  fetchCodes: (host: string, ports: DevPorts) => Promise<SentCode[]>;
}

/** Stands in for the phone's SMS and e-mail apps during a sign-in on the hosted page. */
export function SentCodes({ ports }: { ports: DevPorts }): ReactNode {
  return (
    <>
      <LatestCode title="Latest SMS code" ports={ports} fetchCodes={fetchSmsCodes} />
      <LatestCode title="Latest e-mail code" ports={ports} fetchCodes={fetchEmailCodes} />
    </>
  );
}

function LatestCode({ title, ports, fetchCodes }: LatestCodeProps): ReactNode {
  const [description, setDescription] = useState(describeCode());

  useEffect(() => {
    const timer = setInterval(() => {
      fetchCodes(window.location.hostname, ports).then(
        (codes) => setDescription(describeCode(codes.at(-1))),
        () => setDescription('The backend is not running'),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fetchCodes, ports]);

  return (
    <p>
      <strong>{title}:</strong> <output aria-label={title}>{description}</output>
    </p>
  );
}

function describeCode(sentCode?: SentCode): string {
  return sentCode ? `${sentCode.code} for ${sentCode.recipient}` : 'None';
}
