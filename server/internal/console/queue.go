package console

import (
	"slices"

	"longthrow/server/internal/roland"
)

// Class is a priority class. An earlier class goes first; reads come after all of them.
type Class int

// The classes. The zero Class is invalid.
const (
	ClassStop Class = iota + 1
	// ClassUrgent is for "Mute all headphones".
	ClassUrgent
	ClassTransport
	ClassEngineer
	ClassMusician
	ClassBulk
	classLimit
)

// rank orders the items of one owner, so that nothing gets louder before the rest got quieter.
type rank int

const (
	rankFirst rank = iota
	rankNeutral
	rankLouder
)

// item is a queued command, or the pending write of one parameter.
type item struct {
	class   Class
	ownerID string
	rank    rank

	command *Command

	parameter *roland.Parameter
	// previous is the console's value, which the bridge returns to if the write is never sent.
	previous roland.Value
	wasKnown bool
	isResend bool
	isAtomic bool
}

// classQueue holds the items of one class, with its owners in round-robin order.
type classQueue struct {
	ownerIDs []string
	items    map[string][]*item
}

func (q *classQueue) add(added *item) {
	if q.items == nil {
		q.items = map[string][]*item{}
	}
	if len(q.items[added.ownerID]) == 0 {
		q.ownerIDs = append(q.ownerIDs, added.ownerID)
	}
	q.items[added.ownerID] = append(q.items[added.ownerID], added)
}

func (q *classQueue) remove(removed *item) {
	remaining := deleteElement(q.items[removed.ownerID], removed)
	q.items[removed.ownerID] = remaining
	if len(remaining) == 0 {
		delete(q.items, removed.ownerID)
		q.ownerIDs = deleteElement(q.ownerIDs, removed.ownerID)
	}
}

// endTurn moves the owner behind the others.
func (q *classQueue) endTurn(ownerID string) {
	if len(q.items[ownerID]) > 0 {
		q.ownerIDs = append(deleteElement(q.ownerIDs, ownerID), ownerID)
	}
}

// findNext returns the first ready item of the lowest rank, of the first owner that has one.
func (q *classQueue) findNext(isReady func(*item) bool) *item {
	for _, ownerID := range q.ownerIDs {
		lowestRank := q.getLowestRank(ownerID)
		for _, candidate := range q.items[ownerID] {
			if candidate.rank == lowestRank && isReady(candidate) {
				return candidate
			}
		}
	}
	return nil
}

func (q *classQueue) getLowestRank(ownerID string) rank {
	lowestRank := rankLouder
	for _, candidate := range q.items[ownerID] {
		lowestRank = min(lowestRank, candidate.rank)
	}
	return lowestRank
}

func deleteElement[T comparable](elements []T, element T) []T {
	if index := slices.Index(elements, element); index >= 0 {
		return slices.Delete(elements, index, index+1)
	}
	return elements
}
