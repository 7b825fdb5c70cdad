\version "2.24.0"
#(set-global-staff-size 23)
\include "common.ily"

\header {
  title = "Symphony No. 9"
  subtitle = \markup \medium "“From the New World”, Op. 95"
  composer = "Antonín Dvořák"
}

% The theme of the Largo twice, then the opening of the finale.
movements =
#(define-music-function (largo finale) (ly:music? ly:music?)
   #{
     \key des \major \time 4/4 \tempo "II. Largo" 4 = 52 #largo \bar "||"
     \nextMovement \key e \minor \tempo "IV. Allegro con fuoco" 4 = 152 #finale \bar "|."
   #})

largoMelody = {
  f'8.(\p as'16) as'4 f'8.( es'16 des'4) | es'8.( f'16 as'8. f'16 es'2) |
  f'8.( as'16) as'4 f'8.( es'16 des'4) | es'8( f' es'8. des'16) des'2 |
  \repeat unfold 2 { bes'8.( des''16) des''4 c''8( as' bes'4) | bes'8(\< des'' c''\> as' bes'2)\! | }
  f'8.(\pp as'16) as'4 f'8.( es'16 des'4) | es'8.( f'16 as'8. f'16 es'2) |
  f'8.(\< as'16) as'4 des''8.( es''16 f''4) | es''8.(\f des''16 es''8 bes') des''2\> |
  es''8.(\p des''16 es''8 bes') des''2 | es''4.(\> des''8 es''4 bes') | des''1\pp\fermata |
}
largoUpper = {
  des'1(\pp | c') | des'2 des' | des'4( c' as2) | des'1~ | des' | des'~ | des' |
  des'( | c') | des'2(\< f') | ges'(\mf f')\> | ges'(\p f') | ges'1(\> | f')\pp\fermata |
}
largoLower = {
  as1(\pp | ges) | as2( a) | bes4( ges f2) | bes1~ | bes | bes~ | bes |
  as( | ges) | as2(\< des') | bes(\mf as)\> | bes(\p as) | bes1(\> | as)\pp\fermata |
}
largoBass = {
  des1\pp~ | des | des | ges,4( as, des2) | ges,1~ | ges, | ges,~ | ges, |
  des~ | des | des\< | ges,2(\mf des)\> | ges,(\p des) | ges,1(\> | des)\pp\fermata |
}

introduction = {
  b4.(\ff c'8) r2 | b4.( c'8) r2 | b8.( c'16) r4 b8.( c'16) r4 |
  b8(\< c') b( c') b16( c') b( c') b( c') b( dis')\! |
}
finaleTheme = {
  e'2->\ff fis'4-> g'-> | fis'4.-> e'8 e'2 | e'2-> d'4 b8. d'16 | e'2. r4 |
  e'2-> fis'4-> g'-> | fis'4.-> e'8 e'2 | e'4 \tuplet 3/2 { g'8 e' g' } b'4-> b-> | e'2. r4 |
}
finaleMelody = { \finaleTheme \transpose c c' \finaleTheme }
finaleUpper = { b4-^\ff r r2 | c'4-^ r r2 | b4-^ r r2 | r4 b8. b16 b4 b | b-^ r r2 | c'4-^ r r2 | b4 r a a | g r r2 | }
finaleLower = { g4-^\ff r r2 | a4-^ r r2 | g4-^ r r2 | r4 g8. g16 g4 g | g-^ r r2 | a4-^ r r2 | g4 r fis fis | e r r2 | }
finaleBass = { e4-^\ff r r2 | a,4-^ r r2 | e4-^ r r2 | r4 e8. e16 b,4 g, | e,-^ r r2 | a,4-^ r r2 | e4 r b, b, | e, r r2 | }

\paper { system-count = 13 }

\printPart "new-world-flute" "Flute" \transpose c c' \movements
  { \largoUpper \largoMelody } { R1*4 \finaleMelody }
\printPart "new-world-oboe" "Oboe" \movements
  { \largoMelody \transpose c c' \largoUpper } { R1*4 \finaleMelody }
\printPart "new-world-clarinet-1" \markup \concat { "Clarinet 1 in B" \tiny \raise #0.5 \flat } \transpose bes c' \movements
  { \largoMelody \largoUpper } { R1*4 \finaleMelody }
\printPart "new-world-clarinet-2" \markup \concat { "Clarinet 2 in B" \tiny \raise #0.5 \flat } \transpose bes c' \movements
  { \largoUpper \largoMelody } { R1*4 \finaleUpper \finaleTheme }
\printPart "new-world-bassoon" "Bassoon" \movements
  { \clef bass \largoBass \transpose c' c \largoMelody } { R1*4 \finaleBass \transpose c' c \finaleTheme }
\printPart "new-world-horn" "Horn in F" \transpose f c' \movements
  { \largoLower \largoUpper } { R1*4 \finaleTheme \finaleTheme }
\printPart "new-world-violin-1" "Violin I" \movements
  { \transpose c c' { \largoUpper \largoMelody } } { \introduction \finaleMelody }
\printPart "new-world-violin-2" "Violin II" \movements
  { \largoUpper \largoMelody } { \introduction \finaleUpper \finaleTheme }
\printPart "new-world-viola" "Viola" \movements
  { \clef alto \largoLower \largoUpper } { \introduction \finaleLower \finaleUpper }
\printPart "new-world-cello-and-bass" "Cello and Double bass" \movements
  { \clef bass \largoBass \largoBass } { \transpose c' c \introduction \finaleBass \finaleBass }
