import { Button, ButtonRow, share } from "../ui/Button.js";
import { ErrorNotice } from "../ui/Notice.js";

/** Submit, under why the last try failed. `children` go to its left. */
export const SigningFooter = ({ signing, onSubmit, children }) => (
  <>
    <ErrorNotice error={signing.error} />
    <ButtonRow>
      {children}
      <Button
        label="Submit"
        icon="lock-closed"
        busy={signing.isPending}
        style={[share, { minHeight: 64 }]}
        onPress={onSubmit}
      />
    </ButtonRow>
  </>
);
