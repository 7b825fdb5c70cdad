\version "2.24.0"
\pointAndClickOff
#(set-default-paper-size "a4")

\paper {
  top-margin = 14\mm
  bottom-margin = 14\mm
  left-margin = 16\mm
  right-margin = 16\mm
  indent = 10\mm
  ragged-last-bottom = ##f
  markup-system-spacing.padding = 3
  last-bottom-spacing.padding = 6
  tagline = \markup \small \italic "Excerpts, freely transcribed for the Ripieno demo"
}

% Writes `fileName`.pdf: a two-page part with one staff.
printPart =
#(define-void-function (fileName instrumentName music) (string? markup? ly:music?)
   (print-book-with-defaults
    #{
      \book {
        \bookOutputName #fileName
        \header { poet = \markup \large \bold #instrumentName }
        \paper { page-count = 2 }
        \score { \new Staff { \compressEmptyMeasures #music } }
      }
    #}))

nextMovement = { \break \set Score.currentBarNumber = 1 }

\layout {
  \context {
    \Staff
    explicitKeySignatureVisibility = #begin-of-line-visible
    printKeyCancellation = ##f
    \override TimeSignature.break-visibility = #end-of-line-invisible
    \override TupletBracket.bracket-visibility = ##f
  }
}
