-- A code is stored before it is mailed, since a mail can arrive without being acknowledged.
ALTER TABLE sign_in_codes ADD COLUMN is_mail_accepted boolean NOT NULL DEFAULT true;

-- Text with nothing visible, and a name of several lines, are no longer valid.
DO $$
DECLARE
  nothing_visible text := '^[\u0001-\u0020\u007F-\u00A0\u00AD\u034F\u061C\u115F\u1160\u1680'
    '\u17B4\u17B5\u180B-\u180F\u2000-\u200F\u2028-\u202F\u205F-\u206F\u2800\u3000\u3164\uFE00-\uFE0F'
    '\uFEFF\uFFA0\uFFF0-\uFFF8\U0001BCA0-\U0001BCA3\U0001D173-\U0001D17A\U000E0000-\U000E0FFF]+$';
  control_characters text := '[\u0001-\u001F\u007F-\u009F\u2028\u2029]+';
BEGIN
  UPDATE notes SET text = '…' WHERE text ~ nothing_visible;
  UPDATE users SET display_name = CASE language WHEN 'si' THEN 'දහම් මිතුරෙක්' ELSE 'Dhamma friend' END
  WHERE display_name ~ nothing_visible;
  UPDATE users SET display_name = regexp_replace(display_name, control_characters, ' ', 'g')
  WHERE display_name ~ control_characters;
END $$;
