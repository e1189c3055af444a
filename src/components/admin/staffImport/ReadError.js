import { isRefusal } from "../../../api/errors";
import { describeError } from "../../../helpers/errorText";
import useTranslation from "../../../hooks/useTranslation";
import Button from "../../Button";
import ButtonRow from "../../ButtonRow";
import Notice from "../../Notice";
import Panel from "../../Panel";
import ScrollBody from "../../ScrollBody";
import EncodingField from "./EncodingField";

/** Says why the server could not read the file. `staffImport` is the result of `useStaffImport`. */
export default function ReadError({ staffImport }) {
  const { t } = useTranslation();
  const { error, refetch } = staffImport.previewQuery;
  return (
    <ScrollBody>
      <Panel>
        <Notice tone="danger" message={describeError(error)} />
        {error.code === "import_encoding" && <EncodingField staffImport={staffImport} />}
        {!isRefusal(error) && (
          <ButtonRow>
            <Button variant="secondary" label={t("common.retry")} onPress={() => refetch()} />
          </ButtonRow>
        )}
      </Panel>
    </ScrollBody>
  );
}
