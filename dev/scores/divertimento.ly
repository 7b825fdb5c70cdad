\version "2.24.0"
#(set-global-staff-size 24)
\include "common.ily"

\header {
  title = "Divertimento in B-flat"
  subtitle = \markup \medium "Hob. II:46 · Chorale St Antoni"
  composer = "attr. Joseph Haydn"
}

% The repeats are written out, so that each has its own dynamic.
chorale =
#(define-music-function (firstStrain secondStrain) (ly:music? ly:music?)
   #{
     \key bes \major \time 2/4 \tempo "Andante"
     <>\p $firstStrain \bar "||" \mark \default <>\f $firstStrain \bar "||"
     \mark \default <>\p $secondStrain \bar "||" \mark \default <>\f $secondStrain \bar "|."
   #})

melodyMotif = { d''8. d''16 d''8 d'' | es''4( d'') | c''( bes') | }
melody = \chorale {
  \melodyMotif c''8.( d''16) es''8.( c''16) | d''4( c'') |
  \melodyMotif c''8.( es''16) c''8.( a'16) | bes'2 |
} {
  \repeat unfold 2 { c''8.( d''16) es''8-. es''-. | d''8.( es''16) f''8-. f''-. | g''( f'' es'' d'') | c''4 r | }
  \melodyMotif c''8.( es''16) c''8.( a'16) |
  \repeat unfold 2 { bes'4 d''8( f'') | es''( g'') c''( a') | } bes'4 bes' | bes' bes' | bes'2 |
}

altoMotif = { bes'8. bes'16 bes'8 bes' | bes'4 bes' | a'( g') | }
alto = \chorale {
  \altoMotif g'4 g'8.( a'16) | bes'4( a') | \altoMotif g'4 es' | d'2 |
} {
  \repeat unfold 2 { a'8.( bes'16) c''8-. c''-. | bes'8.( c''16) d''8-. d''-. | es''( d'' c'' bes') | a'4 r | }
  \altoMotif g'4 es' | \repeat unfold 2 { d'4 as' | g' es' | } d' d' | d' d' | d'2 |
}

tenorMotif = { f'8. f'16 f'8 f' | g'4( f') | es'( d') | }
tenor = \chorale {
  \tenorMotif c'4 c' | f'2 | \tenorMotif c'4 c' | bes2 |
} {
  \repeat unfold 2 { f'4 f' | f' f' | f'2~ | f'8 f'-. f'-. f'-. | }
  \tenorMotif c'4 c' | \repeat unfold 2 { bes8. bes16 bes8 bes | bes4 c' | } f' f' | f' f' | f'2 |
}

bassMotif = { bes8. bes16 bes8 bes | es4( bes,) | f( g) | }
bass = \chorale {
  \bassMotif es4 c | bes,8( d) f4 | \bassMotif es4 f | bes,2 |
} {
  \repeat unfold 2 { f8 f f f | f f f f | f f f f | f4 f, | }
  \bassMotif es4 f | \repeat unfold 2 { bes,8 bes bes, bes | bes, bes bes, bes | } bes,4 bes, | bes, bes, | bes,2 |
}

\paper { system-count = 12 }

\printPart "divertimento-flute" "Flute" \transpose c c' \melody
\printPart "divertimento-oboe" "Oboe" \melody
\printPart "divertimento-clarinet" \markup \concat { "Clarinet in B" \tiny \raise #0.5 \flat } \transpose bes c' \alto
\printPart "divertimento-horn" "Horn in F" \transpose f c' \tenor
\printPart "divertimento-bassoon" "Bassoon" { \clef bass \bass }
