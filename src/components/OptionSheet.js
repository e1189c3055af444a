import ChoiceRow from "./ChoiceRow";
import Sheet from "./Sheet";

/** A sheet that chooses one of `options`, each a `{ value, label, hint? }`. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          role="radio"
          label={option.label}
          hint={option.hint}
          value={option.value === value}
          onChange={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
