package homebasis.records

import homebasis.support.cursor
import homebasis.support.generateId
import homebasis.support.getRows
import homebasis.support.runConcurrently
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe
import java.util.concurrent.CompletableFuture

class PullTest : FunSpec({
    val user = sharedServer.signUp()

    test("a cursor returns only later changes, tombstones included") {
        val property = user.createProperty()
        property.createExpense()
        val tombstone = property.createExpense().createEdit("deleted" to true)
        val cursor = property.pullRows().cursor
        property.saveRows(tombstone)

        val response = property.pullRows(cursor)

        response.body["everything"].booleanValue() shouldBe false
        response.getRows("expenses") shouldBe listOf(tombstone)
    }

    test("the latest cursor returns no rows") {
        val property = user.createProperty()
        val cursor = property.pullRows().cursor

        val response = property.pullRows(cursor)

        response.cursor shouldBe cursor
        response.body["rows"].size() shouldBe 0
    }

    test("a missing or unknown cursor returns everything") {
        val property = user.createProperty()
        val otherPropertyCursor = user.createProperty().pullRows().cursor

        for (cursor in listOf(null, "", "1", "%00", generateId(), otherPropertyCursor)) {
            val response = property.pullRows(cursor)

            response.body["everything"].booleanValue() shouldBe true
            response.getRows("properties") shouldBe listOf(property.row)
        }
    }

    test("a row stamped in the past is returned after a later cursor") {
        val property = user.createProperty()
        val cursor = property.pullRows().cursor

        val expense = property.createExpense("updatedAt" to "1999-01-01T00:00:00.000Z")

        property.pullRows(cursor).getRows("expenses") shouldBe listOf(expense)
    }

    test("a reader that follows cursors during concurrent writes receives each row once") {
        val property = user.createProperty()
        var cursor = property.pullRows().cursor
        val receivedIds = mutableListOf<String>()

        val writtenIds = CompletableFuture.supplyAsync {
            runConcurrently(6) { List(10) { property.createExpense().id } }.flatten()
        }
        do {
            val isLastPull = writtenIds.isDone
            val response = property.pullRows(cursor)
            receivedIds += response.getRows("expenses").map { it.id }
            cursor = response.cursor
        } while (!isLastPull)

        receivedIds.sorted() shouldBe writtenIds.get().sorted()
    }

    test("a response of several megabytes is complete") {
        val property = user.createProperty()
        val expenses = Array(1_000) { property.buildChild("expenses", "notes" to "é$it".repeat(400)) }
        property.saveRows(*expenses)

        property.listRows("expenses").sortedBy { it.id } shouldBe expenses.sortedBy { it.id }
    }
})
