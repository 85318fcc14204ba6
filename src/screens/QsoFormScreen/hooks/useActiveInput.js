import { createContext, useCallback, useRef } from 'react'

// The space kept visible around the focused input, for its label above, and its error or a suggestion below.
const TOP_MARGIN = 32
const BOTTOM_MARGIN = 56

/** Provides `activateInput` of `useActiveInput` to the fields. */
export const ActivateInputContext = createContext(null)

/**
 * Tracks the focused input and keeps it within the part of the ScrollView that the keyboard leaves visible.
 * A field calls `activateInput({ fieldName, inputRef, insertText })` on focus. `scrollProps` go to the ScrollView, and
 * `contentRef` to its only child. The callsign extends over the view that reports to `handleCallsignLayout`, so that
 * the keyboard cannot hide a blacklist banner.
 */
export function useActiveInput() {
  const scrollViewRef = useRef(null)
  const contentRef = useRef(null)
  const viewportRef = useRef({ offset: 0, height: 0 })
  const activeInputRef = useRef({})
  const callsignHeightRef = useRef(0)

  const scrollToActiveInput = useCallback(() => {
    const { fieldName, inputRef } = activeInputRef.current
    const input = inputRef?.current
    if (!input || !contentRef.current) return
    input.measureLayout(contentRef.current, (_left, top, _width, inputHeight) => {
      const { offset, height } = viewportRef.current
      if (height === 0 || !input.isFocused()) return
      const fieldHeight = fieldName === 'callsign' ? callsignHeightRef.current - TOP_MARGIN : inputHeight
      const minOffset = top + fieldHeight + BOTTOM_MARGIN - height
      const nextOffset = Math.max(0, Math.min(Math.max(offset, minOffset), top - TOP_MARGIN))
      if (nextOffset !== offset) scrollViewRef.current.scrollTo({ y: nextOffset, animated: false })
    })
  }, [])

  const activateInput = useCallback(
    (activeInput) => {
      activeInputRef.current = activeInput
      scrollToActiveInput()
    },
    [scrollToActiveInput]
  )

  const scrollToTop = useCallback(() => {
    viewportRef.current.offset = 0
    scrollViewRef.current?.scrollTo({ y: 0, animated: false })
    scrollToActiveInput()
  }, [scrollToActiveInput])

  const handleCallsignLayout = useCallback(
    (event) => {
      const hasGrown = event.nativeEvent.layout.height > callsignHeightRef.current
      callsignHeightRef.current = event.nativeEvent.layout.height
      if (hasGrown) scrollToActiveInput()
    },
    [scrollToActiveInput]
  )

  const insertText = useCallback((text) => activeInputRef.current.insertText(text), [])

  const scrollProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll(event) {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y
    },
    onLayout(event) {
      viewportRef.current.height = event.nativeEvent.layout.height
      scrollToActiveInput()
    }
  }
  return { activateInput, insertText, scrollToTop, handleCallsignLayout, scrollProps, contentRef }
}
