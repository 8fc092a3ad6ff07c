package homebasis.records

import homebasis.support.TestProperty
import homebasis.support.buildRow
import homebasis.support.cursor
import homebasis.support.getRows
import homebasis.support.getText
import homebasis.support.getTexts
import homebasis.support.refusedFields
import homebasis.support.sharedServer
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.collections.shouldBeEmpty
import io.kotest.matchers.collections.shouldContainExactlyInAnyOrder
import io.kotest.matchers.collections.shouldHaveSize
import io.kotest.matchers.shouldBe

class PushTest : FunSpec({
    val user = sharedServer.signUp()

    test("the response lists the accepted changes, and the rows changed since the cursor") {
        val property = user.createProperty()
        val cursor = property.pullRows().cursor
        val otherDeviceExpense = property.createExpense()
        val expense = property.buildChild("expenses")

        val response = property.pushRows(expense, cursor = cursor)

        response.body.getTexts("accepted") shouldBe listOf(expense.changeId)
        response.getRows("expenses") shouldContainExactlyInAnyOrder listOf(otherDeviceExpense, expense)
        response.getRows("properties").shouldBeEmpty()
    }

    test("an edit can clear a field") {
        val property = user.createProperty()
        val edit = property.createExpense("notes" to "Paid by check").createEdit("notes" to null)

        property.saveRows(edit)

        property.listRows("expenses") shouldBe listOf(edit)
    }

    test("versions of one row in a batch are applied in order") {
        val property = user.createProperty()
        val first = property.buildChild("expenses")
        val second = first.createEdit("amountCents" to 2)
        val third = second.createEdit("amountCents" to 3)

        val response = property.saveRows(first, second, third)

        response.getRows("expenses") shouldBe listOf(third)
        response.getRows("conflicts").shouldBeEmpty()
    }

    test("a repeated change is accepted and changes nothing, however late it arrives") {
        val property = user.createProperty()
        val original = property.createExpense()
        val cursor = property.saveRows(original.createEdit("amountCents" to 2)).cursor

        val response = property.pushRows(original, original, cursor = cursor)

        response.body.getTexts("accepted").distinct() shouldBe listOf(original.changeId)
        response.cursor shouldBe cursor
    }

    test("closing costs are replaced with their property") {
        val property = user.createProperty()
        val edit = property.row.createEdit("closingCosts" to listOf(property.row.fields["closingCosts"][1]))

        property.saveRows(edit).getRows("properties") shouldBe listOf(edit)
    }

    test("selling expenses are replaced with their estimate") {
        val property = user.createProperty()
        val estimate = property.buildChild("saleEstimates").also { property.saveRows(it) }
        val edit = estimate.createEdit("sellingExpenses" to emptyList<Any>())

        property.saveRows(edit).getRows("saleEstimates") shouldBe listOf(edit)
    }

    test("an invalid change is refused, and the rest of its batch is stored") {
        val property = user.createProperty()
        val invalid = property.buildChild("expenses", "amountCents" to -1)
        val valid = property.buildChild("expenses")

        val response = property.pushRows(invalid, valid)

        response.body["refused"].map { it.getText("changeId") } shouldBe listOf(invalid.changeId)
        property.listRows("expenses") shouldBe listOf(valid)
    }

    test("rules that span rows are not enforced") {
        val property = user.createProperty()
        val beforePurchase = property.buildChild("expenses", "date" to "1950-01-01")
        val documents = Array(21) { property.buildChild("documents", "expenseId" to beforePurchase.id) }

        property.pushRows(beforePurchase, *documents).body["accepted"].size() shouldBe 22
    }

    test("a new property may follow its rows in the batch") {
        val property = TestProperty(user.client)

        property.pushRows(property.buildChild("expenses"), property.row).getRows("expenses") shouldHaveSize 1
    }

    test("rows for an unknown property get a 404") {
        val property = TestProperty(user.client)

        property.pushRows(property.buildChild("expenses")).shouldHaveError(404, "unknown_property")
    }

    test("the rows of a refused new property are refused too") {
        val property = TestProperty(user.client, buildRow("properties", "nickname" to ""))

        val response = property.pushRows(property.row, property.buildChild("expenses"))

        response.refusedFields shouldBe listOf("nickname", "propertyId")
        property.pullRows().shouldHaveError(404, "unknown_property")
    }

    test("a row that names another property is refused") {
        val expense = user.createProperty().buildChild("expenses")

        user.createProperty().pushRows(expense).refusedFields shouldBe listOf("propertyId")
    }

    test("a row cannot move to another property") {
        val expense = user.createProperty().createExpense()
        val target = user.createProperty()

        target.pushRows(expense.createEdit("propertyId" to target.row.id)).refusedFields shouldBe listOf("propertyId")
    }

    test("a row of an unknown table is refused") {
        val property = user.createProperty()

        property.pushRows(property.buildChild("expenses").copy(table = "users")).refusedFields shouldBe listOf("table")
    }

    test("a database error rolls back the whole batch") {
        val property = user.createProperty()
        val rows = arrayOf(property.buildChild("expenses"), property.buildChild("projects", "name" to "Rejected"))
        sharedServer.executeSql("ALTER TABLE projects ADD CONSTRAINT test_failure CHECK (name <> 'Rejected')")

        val response = property.pushRows(*rows)
        sharedServer.executeSql("ALTER TABLE projects DROP CONSTRAINT test_failure")

        response.shouldHaveError(500, "server_error")
        property.listRows("expenses").shouldBeEmpty()
        property.saveRows(*rows).getRows("expenses") shouldHaveSize 1
    }
})
