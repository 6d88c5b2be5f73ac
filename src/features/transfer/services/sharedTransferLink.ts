import { createAdvertisementId } from '../../../protocol/bluetooth/discovery';
import { createTransferLink, type TransferLink } from '../../../protocol/transferLink';
import type { ServiceContext } from '../../../services/context';

interface SharedTransferLink extends TransferLink {
  /** It lasts for one run of the app, so that a sender's retry finds this phone again. */
  advertisementId: string;
}

const linkByContext = new WeakMap<ServiceContext, SharedTransferLink>();

/** Returns this phone's one link, which is created on first use. */
export function getTransferLink(context: ServiceContext): SharedTransferLink {
  const link = linkByContext.get(context) ?? {
    ...createTransferLink(context),
    advertisementId: createAdvertisementId(context.crypto),
  };
  linkByContext.set(context, link);
  return link;
}
