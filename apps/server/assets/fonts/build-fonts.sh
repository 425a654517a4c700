#!/usr/bin/env bash
# Rebuilds the fonts in this directory. Needs fontTools, and Debian's fonts-noto-core and fonts-noto-cjk.
set -euo pipefail
cd "$(dirname "$0")"

system_font_directory=${1:-/usr/share/fonts}
roboto_directory=../../../../node_modules/pdfmake/fonts/Roboto

subset_font() {
  python3 -m fontTools.subset "$1" --output-file="$2" --no-hinting --notdef-outline --name-IDs+=13,14 "${@:3}"
}

# Kerning and ligatures would more than double the time of a PDF. Combining marks (U+0300 to U+036F) need the same
# tables, so they are left to Noto Sans.
for file_name in Roboto-{Regular,Medium}.ttf; do
  subset_font "$roboto_directory/$file_name" "$file_name" --unicodes=20-2FF,370-FFFD --drop-tables+=GSUB,GPOS,GDEF
done

for file_name in NotoSans{,Gurmukhi,Devanagari,Gujarati,Bengali,Tamil,Ethiopic,CanadianAboriginal}-Regular.ttf; do
  subset_font "$system_font_directory/truetype/noto/$file_name" "$file_name" --unicodes='*'
done

# The Simplified Chinese face of the collection: punctuation, kana, unified ideographs, Hangul and full-width forms.
subset_font "$system_font_directory/opentype/noto/NotoSansCJK-Regular.ttc" NotoSansCJKsc-Regular.otf --font-number=2 \
  --unicodes=3000-30FF,4E00-9FFF,AC00-D7A3,FF01-FF60 --layout-features= --drop-tables+=vhea,vmtx,VORG,BASE
