import { useState } from "react";
import { View } from "react-native";
import useStaffImport from "../../../hooks/admin/useStaffImport";
import useTranslation from "../../../hooks/useTranslation";
import LabelWithHint from "../../LabelWithHint";
import AttachButton from "../../media/AttachButton";
import Panel from "../../Panel";
import QueryState from "../../QueryState";
import ScrollBody from "../../ScrollBody";
import PasswordProgress from "../PasswordProgress";
import MappingStep from "./MappingStep";
import PreviewStep from "./PreviewStep";
import ReadError from "./ReadError";
import ResultStep from "./ResultStep";

/** Starts at the preview, unless the server could not match the columns by itself. */
function ReviewSteps({ staffImport }) {
  const fileProblems = staffImport.previewQuery.data.problems.filter(({ row }) => row === null);
  const [isEditingMapping, setIsEditingMapping] = useState(fileProblems.length > 0);
  if (isEditingMapping || fileProblems.length > 0) {
    return (
      <MappingStep
        staffImport={staffImport}
        fileProblems={fileProblems}
        onDone={() => setIsEditingMapping(false)}
      />
    );
  }
  return <PreviewStep staffImport={staffImport} onEditMapping={() => setIsEditingMapping(true)} />;
}

/** Takes a local `file` from mapping and preview to the finished import. */
export default function ImportSteps({ file, pickerProps }) {
  const { t } = useTranslation();
  const staffImport = useStaffImport(file);
  const { previewQuery, importMutation } = staffImport;
  if (importMutation.isSuccess) return <ResultStep result={importMutation.data} />;
  if (importMutation.isPending) {
    return (
      <ScrollBody>
        <Panel>
          <PasswordProgress label={t("staffImport.importing")} />
        </Panel>
      </ScrollBody>
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-3 border-b border-border bg-surface py-1 pe-2 ps-4">
        <LabelWithHint label={file.name} numberOfLines={1} />
        <AttachButton variant="text" label={t("staffImport.chooseAgain")} {...pickerProps} />
      </View>
      {previewQuery.isError ? (
        <ReadError staffImport={staffImport} />
      ) : (
        <QueryState query={previewQuery}>
          {() => <ReviewSteps staffImport={staffImport} />}
        </QueryState>
      )}
    </>
  );
}
