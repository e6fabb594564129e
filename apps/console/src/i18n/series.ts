export const en = {
  series: {
    back: "All series",
    parts: "Parts, in order",
    howToMove:
      "Drag a part, use its arrows, or type its number and press Enter. Each move is saved at once.",
    positionOf: "Number of {{title}}",
    moveUp: "Move {{title}} up",
    moveDown: "Move {{title}} down",
    moved: "“{{title}}” is now part {{position}}",
    emptyTitle: "No parts yet",
    emptyText: "In the Library, tick some talks and choose “Add to a series”.",
    delete: "Delete the series",
    deleteTitle: "Delete this series?",
    deleteText: "Its title, description and cover will be deleted. This can't be undone.",
  },
};

export const si: typeof en = {
  series: {
    back: "සියලු මාලා",
    parts: "කොටස්, පිළිවෙළින්",
    howToMove: "කොටසක් ඇදගෙන යන්න, ඊතල ඔබන්න, නැතහොත් අංකය ලියා Enter ඔබන්න. සෑම වෙනසක්ම වහාම සුරැකේ.",
    positionOf: "{{title}} හි අංකය",
    moveUp: "{{title}} ඉහළට ගෙන යන්න",
    moveDown: "{{title}} පහළට ගෙන යන්න",
    moved: "“{{title}}” දැන් {{position}} වන කොටසයි",
    emptyTitle: "තවම කොටස් නැත",
    emptyText: "පුස්තකාලයෙන් දේශනා තෝරා “මාලාවකට එක් කරන්න” ඔබන්න.",
    delete: "මාලාව මකන්න",
    deleteTitle: "මෙම මාලාව මකන්නද?",
    deleteText: "එහි මාතෘකාව, විස්තරය සහ කවරය මැකී යයි. ඒවා නැවත ලබාගත නොහැක.",
  },
};
