import Panel from "../Panel";
import TranslateButton from "../translation/TranslateButton";
import UserText from "../UserText";

/** The title and description of a survey or a form, then the Translate button and `children`. */
export default function IntroPanel({ title, description, translation, children }) {
  const getText = translation?.getText ?? ((text) => text);
  return (
    <Panel>
      <UserText role="heading" aria-level={2} variant="title" text={getText(title)} />
      {Boolean(description) && <UserText text={getText(description)} />}
      {translation && <TranslateButton translation={translation} className="-my-2" />}
      {children}
    </Panel>
  );
}
