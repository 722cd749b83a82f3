import type { PreviewProps } from './previewProps';

export function MediaControls({ standIns: { media } }: PreviewProps) {
  return (
    <fieldset>
      <legend>Photos and videos</legend>
      <label>
        <input
          type="checkbox"
          onChange={(event) => Object.assign(media, { isCameraAllowed: !event.target.checked })}
        />
        Deny the camera for notes
      </label>
    </fieldset>
  );
}
