export const en = {
  problems: {
    unknown: "Something went wrong. Please try again.",
    unreachable: "The server can't be reached. Check your connection and try again.",
    unauthorized: "Your sign-in had ended, so this was not done. Please try again.",
    forbidden: "This account is no longer an editor's.",
    not_editor: "This account is not an editor's. An editor can change that under Members.",
    wrong_code: "That code is wrong or has expired.",
    too_many_requests: "Too many tries. Please wait {{minutes}} min and try again.",
    mail_unavailable: "The code could not be sent. Please try again in a moment.",
    not_found: "This is no longer here. Another editor may have deleted it.",
    changed: "Another editor has just changed this. Close it and open it again to see their work.",
    not_publishable:
      "Another editor has just removed something that this needs. Reload the page to see what is missing.",
    name_taken: "This name is in the list already.",
    was_published: "This has been published before, so it can only be unpublished.",
    day_taken: "That day has a quote already. Choose another day.",
    last_editor: "This is the only editor. Make someone else an editor first.",
    bad_cover: "Choose a JPEG, PNG or WebP picture of up to 20 MB.",
    file_too_large: "This file is larger than 50 MB.",
    text_too_long: "This text is over 2,000,000 characters long. Divide it into volumes.",
    no_text: "This file has no text in it.",
    not_utf8:
      "This file is not saved as UTF-8, so its letters can't be read safely. Save it again and choose UTF-8 (in Excel, “CSV UTF-8”).",
    pdf: "A PDF can't be imported. Use the document it was made from, as Word (.docx), plain text (.txt) or Markdown (.md).",
    not_a_document: "Choose a Word (.docx), plain text (.txt) or Markdown (.md) file.",
    bad_docx: "This Word file can't be read. Open it in Word and save it again as .docx.",
    old_font:
      "This text has no Sinhala letters. If it was typed in an old font such as FM Abhaya, it only looks like Sinhala on a computer that has that font. Convert it to Unicode first. English text goes in the English box.",
    not_csv: "Save the spreadsheet as “CSV UTF-8”, and choose that file.",
    no_headings:
      "The headings were not found. The sheet needs a row with Date, Source, and Sinhala or English.",
    no_rows: "There are no rows below the headings.",
    too_many_rows: "Import up to 1,000 rows at a time.",
    no_catalogue_headings:
      "The headings were not found. Start from an exported sheet, and keep its row of headings and its ID column.",
    repeated_heading: "Two columns have the same heading. Remove or rename one of them.",
    too_many_catalogue_rows: "Import up to 10,000 rows at a time.",
    catalogue_changed:
      "Nothing was saved, because another editor has just changed one of these items. Check the new preview, and save again.",
    series_not_empty: "This series has items in it now, so it can't be deleted.",
  },
};

export type ProblemCode = keyof typeof en.problems;

export function toProblemCode(code: string | undefined): ProblemCode {
  return code && Object.hasOwn(en.problems, code) ? (code as ProblemCode) : "unknown";
}

export const si: typeof en = {
  problems: {
    unknown: "යම් දෝෂයක් සිදු විය. කරුණාකර නැවත උත්සාහ කරන්න.",
    unreachable: "සේවාදායකයට සම්බන්ධ විය නොහැක. අන්තර්ජාල සබඳතාව බලා නැවත උත්සාහ කරන්න.",
    unauthorized: "පිවිසුම අවසන් වී තිබූ නිසා මෙය සිදු නොවීය. කරුණාකර නැවත උත්සාහ කරන්න.",
    forbidden: "මෙය තවදුරටත් සංස්කාරක ගිණුමක් නොවේ.",
    not_editor: "මෙය සංස්කාරක ගිණුමක් නොවේ. සංස්කාරකවරයෙකුට “සාමාජිකයෝ” පිටුවෙන් එය වෙනස් කළ හැක.",
    wrong_code: "එම කේතය වැරදියි, නැතහොත් කල් ඉකුත් වී ඇත.",
    too_many_requests: "උත්සාහ කළ වාර වැඩියි. විනාඩි {{minutes}}කින් නැවත උත්සාහ කරන්න.",
    mail_unavailable: "කේතය යැවීමට නොහැකි විය. මොහොතකින් නැවත උත්සාහ කරන්න.",
    not_found: "මෙය දැන් මෙහි නැත. වෙනත් සංස්කාරකවරයෙකු එය මකා තිබිය හැක.",
    changed: "වෙනත් සංස්කාරකවරයෙකු දැන් මෙය වෙනස් කර ඇත. එය බැලීමට මෙය වසා නැවත විවෘත කරන්න.",
    not_publishable:
      "මෙයට අවශ්‍ය යමක් වෙනත් සංස්කාරකවරයෙකු දැන් ඉවත් කර ඇත. අඩු දේ බැලීමට පිටුව නැවත විවෘත කරන්න.",
    name_taken: "මෙම නම දැනටමත් ලැයිස්තුවේ ඇත.",
    was_published: "මෙය කලින් පළ කර ඇති නිසා මැකිය නොහැක. යෙදුමෙන් ඉවත් කිරීම පමණක් කළ හැක.",
    day_taken: "එම දිනයට දැනටමත් දහම් පදයක් ඇත. වෙනත් දිනයක් තෝරන්න.",
    last_editor: "සිටින එකම සංස්කාරකවරයා මෙයයි. පළමුව වෙනත් අයෙකු සංස්කාරකවරයෙකු කරන්න.",
    bad_cover: "20 MB නොඉක්මවන JPEG, PNG හෝ WebP පින්තූරයක් තෝරන්න.",
    file_too_large: "මෙම ගොනුව 50 MB ට වඩා විශාලයි.",
    text_too_long: "මෙහි අකුරු 2,000,000කට වඩා ඇත. එය වෙළුම් කිහිපයකට බෙදන්න.",
    no_text: "මෙම ගොනුවේ කිසිවක් ලියා නැත.",
    not_utf8:
      "මෙම ගොනුව UTF-8 ලෙස සුරැකී නැති නිසා එහි අකුරු නිවැරදිව කියවිය නොහැක. UTF-8 තෝරා එය නැවත සුරකින්න (Excel හි “CSV UTF-8”).",
    pdf: "PDF ගොනු ඇතුළත් කළ නොහැක. එය සෑදූ මුල් ලේඛනය Word (.docx), සරල පෙළ (.txt) හෝ Markdown (.md) ලෙස තෝරන්න.",
    not_a_document: "Word (.docx), සරල පෙළ (.txt) හෝ Markdown (.md) ගොනුවක් තෝරන්න.",
    bad_docx: "මෙම Word ගොනුව කියවිය නොහැක. එය Word හි විවෘත කර නැවත .docx ලෙස සුරකින්න.",
    old_font:
      "මෙහි සිංහල අකුරු නැත. එය FM Abhaya වැනි පැරණි අකුරු වර්ගයකින් ලියා ඇත්නම්, සිංහල ලෙස පෙනෙන්නේ එම අකුරු වර්ගය ඇති පරිගණකයක පමණි. පළමුව එය යුනිකෝඩ් බවට හරවන්න. ඉංග්‍රීසි පෙළ ඉංග්‍රීසි කොටුවට ඇතුළත් කරන්න.",
    not_csv: "පැතුරුම්පත “CSV UTF-8” ලෙස සුරකින්න. ඉන්පසු එම ගොනුව තෝරන්න.",
    no_headings: "තීරු ශීර්ෂ හමු නොවීය. දිනය, මූලාශ්‍රය සහ සිංහල හෝ ඉංග්‍රීසි යන ශීර්ෂ සහිත පේළියක් තිබිය යුතුය.",
    no_rows: "ශීර්ෂ යටතේ පේළි කිසිවක් නැත.",
    too_many_rows: "එක් වරකට ඇතුළත් කළ හැක්කේ පේළි 1,000ක් දක්වා පමණි.",
    no_catalogue_headings:
      "තීරු ශීර්ෂ හමු නොවීය. මෙතැනින් බාගත කළ පැතුරුම්පතක් යොදාගෙන, එහි ශීර්ෂ පේළිය සහ ID තීරුව එලෙසම තබන්න.",
    repeated_heading: "තීරු දෙකකට එකම ශීර්ෂය ඇත. ඉන් එකක් ඉවත් කරන්න, නැතහොත් නම වෙනස් කරන්න.",
    too_many_catalogue_rows: "එක් වරකට ඇතුළත් කළ හැක්කේ පේළි 10,000ක් දක්වා පමණි.",
    catalogue_changed:
      "වෙනත් සංස්කාරකවරයෙකු දැන් මෙයින් එකක් වෙනස් කළ නිසා කිසිවක් සුරැකුණේ නැත. නව පෙරදසුන බලා නැවත සුරකින්න.",
    series_not_empty: "දැන් මෙම මාලාවේ අයිතම ඇති නිසා එය මැකිය නොහැක.",
  },
};
