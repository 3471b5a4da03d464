import type { SignedKey } from "../schemas";
import type { Store } from "../store";
import type { User } from "../store/users";

/** A signature upload names a device by its ID, and a cross-signing key by its public key. */
function getTargetId(key: SignedKey): unknown {
  return key.device_id ?? Object.values(key.keys)[0];
}

function hasSignableKey(owner: User, targetId: string): boolean {
  const keys = [
    owner.crossSigningKeys.master_key,
    owner.devices.get(targetId)?.identityKeys
  ];
  return keys.some(key => key && getTargetId(key) === targetId);
}

/** Returns false if the signed key is unknown. Unlike Synapse, does not verify the signatures. */
export function storeSignatures(
  store: Store,
  signer: User,
  targetId: string,
  signedKey: SignedKey
): boolean {
  const owner = store.users.find(signedKey.user_id);
  if (!owner || !hasSignableKey(owner, targetId)) return false;
  const signerId = signer.userId;
  owner.uploadedSignatures.push({
    targetId,
    signerId,
    signaturesByKeyId: signedKey.signatures?.[signerId] ?? {}
  });
  store.users.markDeviceListChanged(signer);
  return true;
}

/** A signature on another user's key is visible only to its signer. */
export function attachSignatures(
  key: SignedKey,
  { owner, viewer }: { owner: User; viewer: User }
): SignedKey {
  const signatures = { ...key.signatures };
  for (const {
    targetId,
    signerId,
    signaturesByKeyId
  } of owner.uploadedSignatures) {
    if (
      targetId === getTargetId(key) &&
      [owner.userId, viewer.userId].includes(signerId)
    ) {
      signatures[signerId] = { ...signatures[signerId], ...signaturesByKeyId };
    }
  }
  return { ...key, signatures };
}
