package homebasis.records

import homebasis.support.buildFile
import homebasis.support.cursor
import homebasis.support.generateId
import homebasis.support.getRows
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.shouldBe

class DeletionTest : FunSpec({
    fun dumpDatabase() = "${sharedServer.dumpTables()}"

    test("a deleted expense can be restored") {
        val property = sharedServer.signUp().createProperty()
        val tombstone = property.createExpense().createEdit("deleted" to true).also { property.saveRows(it) }
        val restored = tombstone.createEdit("deleted" to false)

        property.saveRows(restored).getRows("expenses") shouldBe listOf(restored)
    }

    test("deleting an expense does not delete its documents") {
        val property = sharedServer.signUp().createProperty()
        val expense = property.createExpense()
        val document = property.createUploadedDocument().createEdit("expenseId" to expense.id)

        property.saveRows(document, expense.createEdit("deleted" to true))

        property.downloadFile(document).shouldHaveStatus(200)
    }

    test("a deleted property keeps its files") {
        val property = sharedServer.signUp().createProperty()
        val document = property.createUploadedDocument()

        property.saveRows(property.row.createEdit("deleted" to true))
        sharedServer.runCleanup()

        property.downloadFile(document).bytes shouldBe buildFile()
    }

    test("a row that arrives under a deleted property is stored") {
        val property = sharedServer.signUp().createProperty()
        property.saveRows(property.row.createEdit("deleted" to true))

        val expense = property.createExpense()

        property.listRows("expenses") shouldBe listOf(expense)
    }

    test("an erased expense wins over a later edit, with no conflict") {
        val property = sharedServer.signUp().createProperty()
        val expense = property.createExpense()
        val erasure = expense.createErasure().also { property.saveRows(it) }

        val response = property.saveRows(expense.createEdit("amountCents" to 1, delaySeconds = 3_600))

        response.getRows("expenses") shouldBe listOf(erasure)
        response.getRows("conflicts").shouldBeEmpty()
    }

    test("erasing an expense removes its content from open and closed conflicts") {
        val property = sharedServer.signUp().createProperty()
        val title = generateId()
        val expense = property.createExpense("title" to title)
        repeat(3) { property.saveRows(expense.createEdit("amountCents" to it)) }
        property.saveRows(property.listOpenConflicts().first().createEdit("deleted" to true))

        property.saveRows(expense.createErasure())

        dumpDatabase().contains(title) shouldBe false
    }

    test("erasing a property leaves only its tombstone") {
        val property = sharedServer.signUp().createProperty()
        val notes = generateId()
        for (table in listOf("expenses", "adjustments", "projects")) {
            property.saveRows(property.buildChild(table, "notes" to notes))
        }
        property.saveRows(property.buildChild("conflicts", "loser" to mapOf("notes" to notes)))
        property.saveRows(property.buildChild("saleEstimates"), property.row.createEdit("address" to notes))
        val erasure = property.row.createErasure()

        val response = property.saveRows(erasure)

        response.body["rows"].size() shouldBe 1
        response.getRows("properties") shouldBe listOf(erasure)
        dumpDatabase().contains(notes) shouldBe false
    }

    test("erasing a property removes its files, and no others") {
        val user = sharedServer.signUp()
        val otherDocument = user.createProperty().createUploadedDocument()
        val property = user.createProperty().apply { createUploadedDocument() }

        property.saveRows(property.row.createErasure())

        user.listFiles() shouldBe listOf("users/${user.id}/docs/${otherDocument.id}")
    }

    test("changes to an erased property are accepted and discarded") {
        val property = sharedServer.signUp().createProperty()
        val cursor = property.saveRows(property.row.createErasure()).cursor

        val response = property.saveRows(property.row.createEdit(delaySeconds = 3_600), property.buildChild("expenses"))

        response.body["accepted"].size() shouldBe 2
        response.cursor shouldBe cursor
    }
})
