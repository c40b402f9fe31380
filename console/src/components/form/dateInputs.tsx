import { CalendarDays } from 'lucide-react';
import { useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { formatDateInput, isCalendarDate, parseDate, parseTime } from '@/formatting/dateInput';

// The native date and time inputs follow the browser's locale, which may mean mm/dd and AM/PM.

interface InputProps extends Omit<ComponentProps<'input'>, 'value' | 'onChange'> {
  value: string;
  /** Receives the parsed value, or the typed text when that does not parse. */
  onChange: (value: string) => void;
}

/** Shows the text as it is typed, and `value` once the focus leaves. */
function ParsingInput({
  value,
  parse,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps & { parse: (text: string) => string | undefined }) {
  const [typedText, setTypedText] = useState<string>();
  return (
    <input
      inputMode="numeric"
      autoComplete="off"
      value={typedText ?? value}
      onChange={({ target }) => {
        setTypedText(target.value);
        onChange(parse(target.value) ?? target.value);
      }}
      onFocus={(event) => {
        event.target.select();
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setTypedText(undefined);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

export function DateInput({ value, onChange, ...inputProps }: InputProps) {
  const { t } = useTranslation();
  const pickerRef = useRef<HTMLInputElement>(null);
  return (
    <div className="relative">
      <ParsingInput
        parse={parseDate}
        value={formatDateInput(value)}
        onChange={onChange}
        placeholder={t('form.datePlaceholder')}
        className="control pr-10"
        {...inputProps}
      />
      {/* Only anchors the browser's calendar. */}
      <input
        ref={pickerRef}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={isCalendarDate(value) ? value : ''}
        onChange={({ target }) => onChange(target.value)}
        className="pointer-events-none absolute inset-0 size-full opacity-0"
      />
      <IconButton
        icon={CalendarDays}
        label={t('form.openCalendar')}
        onClick={() => pickerRef.current?.showPicker()}
        className="absolute top-0 right-0 text-muted"
      />
    </div>
  );
}

export function TimeInput(props: InputProps) {
  const { t } = useTranslation();
  return (
    <ParsingInput
      parse={parseTime}
      placeholder={t('form.timePlaceholder')}
      className="control"
      {...props}
    />
  );
}
