interface ChoiceProps<Value> {
  label: string;
  options: [label: string, value: Value][];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<const Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      {options.map(([name, option]) => (
        <button key={name} aria-pressed={option === value} onClick={() => onChange(option)}>
          {name}
        </button>
      ))}
    </div>
  );
}
