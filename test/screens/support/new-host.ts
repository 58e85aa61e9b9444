import type { Company } from '@/dev/samples/company';

import { newPhone } from '../../support/backend';
import { aHost } from '../../support/host';

/** Another host, so that the sample company's pictures stay as they are. */
export const aNewHost = ({ backend }: Company, name = 'Nora Vidal', organisation = 'Vidal Rentals') =>
  aHost(
    { signIn: (profile) => backend.signIn({ phone: newPhone(), name, role: 'organiser', ...profile }) },
    {},
    organisation,
  );
