import useAddToAlbumAction from "../albums/useAddToAlbumAction.js";
import useShareAction from "../albums/useShareAction.js";
import useMakeCapsuleAction from "../capsules/useMakeCapsuleAction.js";
import useScreenshotActions from "../screenshots/useScreenshotActions.js";
import useDeleteAction from "../trash/useDeleteAction.js";
import useMoveToVaultAction from "../vault/useMoveToVaultAction.js";

/**
 * What can be done with library photos, in any selection and in the Viewer. An action is
 * `{ key, icon, label, run(ids) }`, where `run` resolves true once it is done. It may add
 * `appliesTo(ids)`, an `element` that stays mounted with the screen, and `hasShortcut` for an icon
 * at the top of the Viewer.
 */
export default function usePhotoActions() {
  return [
    useMoveToVaultAction(),
    useMakeCapsuleAction(),
    useAddToAlbumAction(),
    useDeleteAction(),
    useShareAction(),
    ...useScreenshotActions()
  ].filter(Boolean);
}
