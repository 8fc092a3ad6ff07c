package homebasis.records

import com.fasterxml.jackson.databind.node.ObjectNode
import homebasis.support.TestRow
import homebasis.support.generateId
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe

class ConflictTest : FunSpec({
    val user = sharedServer.signUp()

    /** Two unsent edits of one stored expense. */
    class ConcurrentEdits {
        val property = user.createProperty()
        val original = property.createExpense()
        val earlier = original.createEdit("amountCents" to 1, delaySeconds = 10)
        val later = original.createEdit("amountCents" to 2, delaySeconds = 20)

        fun sendSeparately(vararg versions: TestRow) = versions.forEach { property.saveRows(it) }

        fun getWinner() = property.listRows("expenses").single()

        fun listLosers() = property.listOpenConflicts().map { TestRow("expenses", it.fields["loser"] as ObjectNode) }
    }

    test("a later edit that arrives second wins, and the earlier one is kept") {
        with(ConcurrentEdits()) {
            sendSeparately(earlier, later)

            getWinner() shouldBe later
            listLosers() shouldBe listOf(earlier)
        }
    }

    test("a later edit that arrives first wins, and the earlier one is kept") {
        with(ConcurrentEdits()) {
            sendSeparately(later, earlier)

            getWinner() shouldBe later
            listLosers() shouldBe listOf(earlier)
        }
    }

    test("a tie goes to the greater changeId, compared as text") {
        with(ConcurrentEdits()) {
            val greater = earlier.withFields("changeId" to "f" + generateId().drop(1), "amountCents" to 3)
            val lesser = earlier.withFields("changeId" to "1" + generateId().drop(1))

            sendSeparately(greater, lesser)

            getWinner() shouldBe greater
        }
    }

    test("an edit stamped decades ahead is accepted, and can be corrected") {
        with(ConcurrentEdits()) {
            val future = original.createEdit("updatedAt" to "2150-01-01T00:00:00.000Z", "amountCents" to 1)
            val correction = future.createEdit("amountCents" to 2)

            sendSeparately(future, correction)

            getWinner() shouldBe correction
            listLosers().shouldBeEmpty()
        }
    }

    test("an edit that loses to a deletion is kept") {
        with(ConcurrentEdits()) {
            sendSeparately(later.withFields("deleted" to true), earlier)

            listLosers() shouldBe listOf(earlier)
        }
    }

    test("versions with the same content are no conflict") {
        with(ConcurrentEdits()) {
            sendSeparately(earlier, later.withFields("amountCents" to 1))

            property.listRows("conflicts").shouldBeEmpty()
        }
    }

    test("two deletions are no conflict") {
        with(ConcurrentEdits()) {
            sendSeparately(earlier.withFields("deleted" to true), later.withFields("deleted" to true))

            property.listRows("conflicts").shouldBeEmpty()
        }
    }

    test("a change that replaces the loser closes its conflict") {
        with(ConcurrentEdits()) {
            val successor = earlier.createEdit("amountCents" to 3)

            sendSeparately(later, earlier, successor)

            listLosers() shouldBe listOf(successor)
        }
    }

    test("a chain of edits that arrives in reverse leaves no conflict open") {
        with(ConcurrentEdits()) {
            sendSeparately(earlier.createEdit("amountCents" to 3), earlier)

            listLosers().shouldBeEmpty()
        }
    }

    test("editing the winner to match the loser closes the conflict") {
        with(ConcurrentEdits()) {
            sendSeparately(earlier, later, later.createEdit("amountCents" to 1))

            listLosers().shouldBeEmpty()
        }
    }

    test("any other edit of the winner leaves the conflict open") {
        with(ConcurrentEdits()) {
            sendSeparately(earlier, later, later.createEdit("amountCents" to 3))

            listLosers() shouldBe listOf(earlier)
        }
    }

    test("a conflict closed by a device is never reopened") {
        with(ConcurrentEdits()) {
            sendSeparately(earlier, later)
            val conflict = property.listOpenConflicts().single()

            sendSeparately(conflict.createEdit("deleted" to true), earlier, conflict.createEdit(delaySeconds = 60))

            listLosers().shouldBeEmpty()
        }
    }
})
